import NoteCard from '../../components/extras/NoteCard';
import PhotoCard from '../../components/extras/PhotoCard';
import { useDayExtras } from '../../store/days/useDayExtras';

/** The note and photos on Day detail. A member edits their own; admins read everyone's. */
export default function DayExtras({ day, isOwn }) {
  const extras = useDayExtras(day, isOwn);
  return (
    <>
      {(isOwn || Boolean(extras.note)) && (
        <NoteCard
          note={extras.note}
          isPending={extras.isNotePending}
          onSave={isOwn ? extras.saveNote : undefined}
        />
      )}
      {(isOwn || extras.photos.length > 0) && (
        <PhotoCard
          photos={extras.photos}
          canEdit={isOwn}
          onCamera={extras.addFromCamera}
          onGallery={extras.addFromGallery}
          onRemove={extras.removePhoto}
        />
      )}
    </>
  );
}

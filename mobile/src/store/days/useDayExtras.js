import { useQueries, useQueryClient } from '@tanstack/react-query';
import { MAX_PHOTOS_PER_DAY, MINUTE, Refusal } from '@team-attendance/rules';
import { useEffect } from 'react';

import { getPhotoBlob } from '../../api/photoCalls';
import { dataUriOf } from '../../platform/dataUri';
import { photoFiles } from '../../platform/photoFiles';
import { choosePhotos, shrinkPhoto, takePhoto } from '../../platform/photoPicker';
import { ENTRY_KINDS } from '../../sync/entryKinds';
import { expectPhotosFor } from '../offline/lostPhotos';
import { useOutbox } from '../offline/useOutbox';
import { queryKeys } from '../online/queryKeys';
import { useSession } from '../session/SessionContext';

const pictureQuery = ({ id }) => ({
  queryKey: queryKeys.photo(id),
  queryFn: async () => (await photoFiles.readAsUri(id)) ?? dataUriOf(await getPhotoBlob(id)),
  // A photo never changes, so only one that failed to load is asked for again.
  staleTime: ({ state }) => (state.data ? 'static' : 0),
  gcTime: 10 * MINUTE,
  meta: { saved: false },
});

/** A day older than the phone's saved log comes from the server, without what the outbox holds. */
function useWithOutbox(day, isOwn) {
  const { member } = useSession();
  const queryClient = useQueryClient();
  const entries = useOutbox().waiting.filter(
    ({ memberId, date }) => isOwn && memberId === member.id && date === day.date,
  );
  const waitingCount = entries.length;
  useEffect(() => {
    if (waitingCount === 0) return undefined;
    return () => queryClient.invalidateQueries({ queryKey: queryKeys.anyDay });
  }, [waitingCount, queryClient]);

  const apply = (extras, entry) => ({
    ...extras,
    ...ENTRY_KINDS[entry.kind].changeDay?.(entry, extras, 'pending'),
  });
  return {
    ...entries.reduce(apply, { note: day.note, photos: day.photos }),
    isNotePending: entries.some(({ kind }) => kind === 'note'),
  };
}

/** A day's note and photos, each photo with its `picture` query, and the ways to change one's own. */
export function useDayExtras(day, isOwn) {
  const { engine } = useSession();
  const { note, photos, isNotePending } = useWithOutbox(day, isOwn);
  const pictures = useQueries({ queries: photos.map(pictureQuery) });

  /** Adds what fits and can be read, and then rejects if anything was left out. */
  const addFrom = (pick) => async () => {
    let room = MAX_PHOTOS_PER_DAY - photos.length;
    let failure;
    const full = new Refusal('photo_limit', 'photo:too_many', { max: MAX_PHOTOS_PER_DAY });
    if (room <= 0) throw full;
    expectPhotosFor(engine, day.date);
    for (const uri of await pick(room)) {
      if (room === 0) throw full;
      try {
        await engine.addPhoto(day.date, await shrinkPhoto(uri));
        room -= 1;
      } catch (error) {
        failure = error;
      }
    }
    if (failure) throw failure;
  };

  return {
    note,
    isNotePending,
    photos: photos.map((photo, index) => ({ ...photo, picture: pictures[index] })),
    saveNote: (text) => engine.setNote(day.date, text),
    addFromCamera: addFrom(takePhoto),
    addFromGallery: addFrom(choosePhotos),
    removePhoto: (id) => engine.removePhoto(day.date, id),
  };
}

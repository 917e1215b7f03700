import { Banner, Button, ListRow, Sheet } from '../ui';

/** An iPhone's two steps. Its icon will not have what is unsent here, so they wait until nothing is. */
export default function InstallSheet({ hasUnsent, onShowUnsent, onDone, onClose }) {
  return (
    <Sheet
      icon="phone-portrait-outline"
      title="Add to your home screen"
      onClose={onClose}
      footer={
        hasUnsent ? (
          <Button grow title="See what is waiting" onPress={onShowUnsent} />
        ) : (
          <Button grow title="Done" onPress={onDone} />
        )
      }
    >
      {hasUnsent ? (
        <Banner
          tone="amber"
          icon="cloud-upload-outline"
          title="Send what is waiting first"
          text="The icon cannot see punches that are saved here. Keep using this page until Home says “All sent”."
        />
      ) : (
        <>
          <ListRow
            flat
            icon="share-outline"
            title="1. Tap Share"
            detail="It is in the browser’s bar, or under ⋯"
          />
          <ListRow flat icon="add-circle-outline" title="2. Tap Add to Home Screen" />
          <Banner text="Open the new icon with a signal, and sign in once more. From then on, punch only there." />
        </>
      )}
    </Sheet>
  );
}

import { mediaPatchSchema, type Media } from '@plot/domain';
import Images from 'lucide-react-native/icons/images';
import Pencil from 'lucide-react-native/icons/pencil';
import Upload from 'lucide-react-native/icons/upload';
import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { DeleteButton } from '@/components/editors/DeleteButton';
import { FormField } from '@/components/editors/FormFields';
import { Page } from '@/components/shell/Page';
import { Button } from '@/components/ui/Button';
import { Callout } from '@/components/ui/Callout';
import { IconButton } from '@/components/ui/IconButton';
import { PagedList } from '@/components/ui/PagedList';
import { NotLoaded, Placeholder } from '@/components/ui/Placeholder';
import { LinkRow } from '@/components/ui/Rows';
import { Sheet } from '@/components/ui/Sheet';
import { useEditor } from '@/hooks/useEditor';
import { useMediaList, useMediaWrites, useOpenMedia } from '@/hooks/useMedia';
import { useVentures } from '@/hooks/useVentures';
import { words } from '@/i18n';
import { openUpload } from '@/lib/navigation';
import { KIND_GLYPHS, ownerName } from './MediaShelf';

function RenameForm({ media, onDone }: { media: Media; onDone: () => void }): ReactNode {
  const { rename } = useMediaWrites();
  const { form, submit, saving, failure } = useEditor({
    schema: mediaPatchSchema,
    values: { title: media.title },
    save: ({ title }) => rename(media.id, title).then(onDone),
  });
  return (
    <>
      <FormField form={form} name="title" label={words.field.title} onSubmitEditing={submit} />
      {failure && <Callout kind="error" message={failure.message} />}
      <Button label={words.common.save} busy={saving} onPress={submit} />
    </>
  );
}

/** Every file and video of a venture, or of the whole company, to rename or delete. */
export function MediaManager({ ventureId }: { ventureId: string | undefined }): ReactNode {
  const { data, error, refetch } = useMediaList({ ventureId });
  const { list } = useVentures();
  const { remove } = useMediaWrites();
  const open = useOpenMedia();
  const [renaming, setRenaming] = useState<Media>();

  const row = ({ item }: { item: Media }): ReactElement => (
    // The key drops an open question when the list recycles this row for another item.
    <View key={item.id} className="flex-row items-center border-b border-line bg-surface py-1 pl-4 pr-1.5">
      <View className="flex-1">
        <LinkRow
          glyph={KIND_GLYPHS[item.kind]}
          title={item.title}
          detail={`${words.media.kind[item.kind]} · ${ownerName(item, list)}`}
          onPress={() => open(item)}
        />
      </View>
      <IconButton
        glyph={Pencil}
        label={words.media.renameNamed(item.title)}
        onPress={() => setRenaming(item)}
      />
      <DeleteButton name={item.title} onDelete={() => remove(item.id)} />
    </View>
  );

  return (
    <Page
      scroll={false}
      title={words.media.manage}
      footer={<Button icon={Upload} label={words.media.upload} onPress={() => openUpload(ventureId)} />}
    >
      {data ? (
        <PagedList
          items={data}
          question=""
          renderItem={row}
          ListEmptyComponent={
            <Placeholder glyph={Images} title={words.media.noneAtAll} body={words.media.manageDetail} />
          }
        />
      ) : (
        <NotLoaded error={error} onRetry={() => void refetch()} />
      )}
      {renaming && (
        <Sheet title={words.media.rename} onClose={() => setRenaming(undefined)}>
          <RenameForm media={renaming} onDone={() => setRenaming(undefined)} />
        </Sheet>
      )}
    </Page>
  );
}

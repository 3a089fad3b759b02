import { KIND_FILES, MEDIA_KINDS, mediaCreateSchema, type MediaKind, type Venture } from '@plot/domain';
import { useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { EditorPage } from '@/components/editors/EditorPage';
import { FileField } from '@/components/editors/FileField';
import { FormChoices, FormField } from '@/components/editors/FormFields';
import { Callout } from '@/components/ui/Callout';
import { useEditor } from '@/hooks/useEditor';
import { useMediaWrites } from '@/hooks/useMedia';
import { words } from '@/i18n';
import { goBack } from '@/lib/navigation';
import type { PickedFile } from '@/lib/pick-file';
import { toast } from '@/store/toast';

interface UploadEditorProps {
  /** Left out, the media is company-wide. */
  venture?: Venture;
  firstKind: string | undefined;
}

export function UploadEditor({ venture, firstKind }: UploadEditorProps): ReactNode {
  const { upload, sent } = useMediaWrites();
  const kinds = MEDIA_KINDS.filter((kind) => venture || (kind !== 'cover' && kind !== 'layout'));
  const [file, setFile] = useState<PickedFile>();

  const editor = useEditor({
    schema: mediaCreateSchema,
    values: {
      kind: kinds.find((kind) => kind === firstKind) ?? ('brochure' as MediaKind),
      title: '',
      videoId: '',
    },
    toInput: ({ videoId, ...values }) => ({
      ...values,
      ventureId: venture?.id,
      videoId: values.kind === 'video' ? videoId : undefined,
    }),
    async save(fields) {
      if (fields.kind !== 'video' && !file) return undefined;
      await upload(fields, fields.kind === 'video' ? undefined : file);
      toast(words.media.uploaded(fields.title));
      return goBack;
    },
  });
  const { form } = editor;
  const kind = useWatch({ control: form.control, name: 'kind' });

  const pick = (picked: PickedFile): void => {
    setFile(picked);
    if (!form.getValues('title'))
      form.setValue('title', picked.name.replace(/\.\w+$/, '').slice(0, 120), { shouldValidate: true });
  };

  return (
    <EditorPage
      title={words.media.upload}
      saveLabel={words.media.send}
      editor={editor}
      alsoUnsaved={Boolean(file)}
      sent={sent}
    >
      <Callout
        kind="info"
        message={venture ? words.media.forVenture(venture) : words.media.companyWideHint}
      />
      <FormChoices
        form={form}
        name="kind"
        label={words.field.kind}
        options={kinds.map((value) => ({ value, label: words.media.kind[value] }))}
      />
      {kind === 'video' ? (
        <FormField
          form={form}
          name="videoId"
          label={words.field.video}
          inputMode="url"
          autoCapitalize="none"
          autoCorrect={false}
        />
      ) : (
        <FileField
          label={words.field.file}
          accepts={KIND_FILES[kind]}
          file={file}
          onPick={pick}
          error={form.formState.isSubmitted && !file ? words.media.chooseFile : undefined}
        />
      )}
      <FormField form={form} name="title" label={words.field.title} />
    </EditorPage>
  );
}

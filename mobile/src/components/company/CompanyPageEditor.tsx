import { companyPagePutSchema, type CompanyPage } from '@plot/domain';
import Bold from 'lucide-react-native/icons/bold';
import Heading from 'lucide-react-native/icons/heading';
import List from 'lucide-react-native/icons/list';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { EditorPage } from '@/components/editors/EditorPage';
import { CoordinateFields, FormField } from '@/components/editors/FormFields';
import { Button } from '@/components/ui/Button';
import type { LiveCompanyPage } from '@/hooks/useCompanyPage';
import { useEditor } from '@/hooks/useEditor';
import { words } from '@/i18n';
import { coordinateInput, coordinateValues } from '@/lib/form-input';
import { goBack } from '@/lib/navigation';
import { toggleMark, type Mark, type Selection } from '@/lib/text-marks';
import { toast } from '@/store/toast';

const MARKS = [
  ['heading', Heading],
  ['bold', Bold],
  ['bullet', List],
] as const;

export function CompanyPageEditor({
  page,
  save,
  reload,
}: LiveCompanyPage & { page: CompanyPage }): ReactNode {
  const [selection, setSelection] = useState<Selection>();
  const editor = useEditor({
    schema: companyPagePutSchema,
    row: page,
    values: { body: page.body, phone: page.phone ?? '', email: page.email ?? '', ...coordinateValues(page) },
    toInput: ({ body, phone, email, ...place }) => ({
      body,
      phone: phone.trim() || null,
      email: email.trim() || null,
      ...((place.latitude + place.longitude).trim()
        ? coordinateInput(place)
        : { latitude: null, longitude: null }),
    }),
    reload,
    async save(fields, loaded) {
      await save({ ...fields, updatedAt: loaded?.updatedAt });
      toast(words.company.saved);
      return goBack;
    },
  });
  const { form } = editor;

  const applyMark = (mark: Mark): void => {
    const body = form.getValues('body');
    form.setValue('body', toggleMark(body, selection ?? { start: body.length, end: body.length }, mark), {
      shouldDirty: true,
    });
  };

  return (
    <EditorPage title={words.company.edit(words.company[page.key])} editor={editor}>
      {page.key === 'about' ? (
        <>
          <View className="flex-row flex-wrap gap-2">
            {MARKS.map(([mark, glyph]) => (
              <Button
                key={mark}
                variant="outline"
                icon={glyph}
                label={words.company.marks[mark]}
                onPress={() => applyMark(mark)}
              />
            ))}
          </View>
          <FormField
            multiline
            form={form}
            name="body"
            label={words.field.text}
            hint={words.company.marksHint}
            numberOfLines={12}
            onSelectionChange={({ nativeEvent }) => setSelection(nativeEvent.selection)}
          />
        </>
      ) : (
        <>
          <FormField multiline form={form} name="body" label={words.company.address} />
          <FormField form={form} name="phone" label={words.field.phone} inputMode="tel" />
          <FormField
            form={form}
            name="email"
            label={words.field.email}
            inputMode="email"
            autoCapitalize="none"
          />
          <CoordinateFields form={form} />
        </>
      )}
    </EditorPage>
  );
}

import type { FileClass } from '@plot/domain';
import FileText from 'lucide-react-native/icons/file-text';
import ImageIcon from 'lucide-react-native/icons/image';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Labelled } from '@/components/ui/Labelled';
import { Text } from '@/components/ui/Text';
import { useAction } from '@/hooks/useAction';
import { words } from '@/i18n';
import { pickFile, type PickedFile } from '@/lib/pick-file';

const GLYPHS = { pdf: FileText, image: ImageIcon };

interface FileFieldProps {
  label: string;
  accepts: readonly FileClass[];
  file: PickedFile | undefined;
  onPick: (file: PickedFile) => void;
  error?: string;
}

export function FileField({ label, accepts, file, onPick, error }: FileFieldProps): ReactNode {
  const picking = useAction(
    async (fileClass: FileClass) => {
      const picked = await pickFile(fileClass);
      if (picked) onPick(picked);
    },
    { inline: true },
  );
  return (
    <Labelled
      label={label}
      error={picking.failure?.message ?? error}
      hint={accepts.map((fileClass) => words.media.limits[fileClass]).join(' ')}
    >
      <View className="flex-row flex-wrap items-center gap-2">
        {accepts.map((fileClass) => (
          <Button
            key={fileClass}
            variant="outline"
            icon={GLYPHS[fileClass]}
            label={words.media.choose[fileClass]}
            onPress={() => picking.run(fileClass)}
          />
        ))}
      </View>
      {file && <Text tone="brand">{file.name}</Text>}
    </Labelled>
  );
}

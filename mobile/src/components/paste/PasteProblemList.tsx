import type { PasteProblems } from '@plot/domain';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { words } from '@/i18n';

export function PasteProblemList({
  problems,
  problemCount,
}: Pick<PasteProblems, 'problems' | 'problemCount'>): ReactNode {
  if (problems.length === 0) return null;
  return (
    <View className="gap-2 rounded-2xl border border-line bg-surface p-4">
      {problems.map(({ line, message }, at) => (
        <Text key={at}>
          <Text variant="label" tone="sold-ink">
            {words.paste.line(line)}
          </Text>
          {message}
        </Text>
      ))}
      {problemCount > problems.length && (
        <Text tone="quiet">{words.common.andMore(problemCount - problems.length)}</Text>
      )}
    </View>
  );
}

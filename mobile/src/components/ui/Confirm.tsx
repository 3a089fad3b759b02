import type { ReactNode } from 'react';
import { View } from 'react-native';
import { words } from '@/i18n';
import { Button, type ButtonProps } from './Button';
import { Sheet } from './Sheet';
import { Text } from './Text';

interface ConfirmProps {
  action: Omit<ButtonProps, 'className'>;
  cancelLabel?: string;
  onCancel: () => void;
}

export function ConfirmButtons({
  action,
  cancelLabel = words.common.cancel,
  onCancel,
}: ConfirmProps): ReactNode {
  return (
    <View className="flex-row gap-2.5 pt-1">
      <Button label={cancelLabel} variant="outline" onPress={onCancel} className="flex-1" />
      <Button variant="danger" {...action} className="flex-1" />
    </View>
  );
}

/** A question before something that cannot be undone. `Alert` would do nothing in a browser. */
export function ConfirmSheet({
  title,
  body,
  ...buttons
}: ConfirmProps & { title: string; body: string }): ReactNode {
  return (
    <Sheet title={title} onClose={buttons.onCancel}>
      <Text tone="quiet">{body}</Text>
      <ConfirmButtons {...buttons} />
    </Sheet>
  );
}

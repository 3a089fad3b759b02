import { useIsFocused, useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { ConfirmSheet } from '@/components/ui/Confirm';
import { useBrowserExit } from '@/hooks/useBrowserExit';
import { words } from '@/i18n';

interface LeaveGuardProps {
  unsaved: boolean;
  /** Given once the work is saved. It runs when the guard is down. */
  afterSave: (() => void) | undefined;
}

/** Asks before typed work is thrown away. */
export function LeaveGuard({ unsaved, afterSave }: LeaveGuardProps): ReactNode {
  const navigation = useNavigation();
  const [leaving, setLeaving] = useState<NavigationAction>();
  const saved = afterSave !== undefined;
  usePreventRemove(unsaved && !saved, ({ data }) => setLeaving(data.action));
  useBrowserExit(useIsFocused() && unsaved && !saved);

  const moveOn = useEffectEvent(() => afterSave?.());
  useEffect(() => {
    if (saved) moveOn();
  }, [saved]);

  if (!leaving) return null;
  return (
    <ConfirmSheet
      title={words.editor.discardTitle}
      body={words.editor.discardBody}
      cancelLabel={words.editor.keepEditing}
      action={{ label: words.editor.discard, onPress: () => navigation.dispatch(leaving) }}
      onCancel={() => setLeaving(undefined)}
    />
  );
}

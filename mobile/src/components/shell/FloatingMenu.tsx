import { Portal } from '@rn-primitives/portal';
import { router, useIsFocused, type Href } from 'expo-router';
import Images from 'lucide-react-native/icons/images';
import Info from 'lucide-react-native/icons/info';
import Menu from 'lucide-react-native/icons/menu';
import Phone from 'lucide-react-native/icons/phone';
import X from 'lucide-react-native/icons/x';
import { memo, useState, type ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon, type Glyph } from '@/components/ui/Icon';
import { LinkRow } from '@/components/ui/Rows';
import { Tap } from '@/components/ui/Tap';
import { useDismiss } from '@/hooks/useDismiss';
import { words } from '@/i18n';

/** The room to leave under a list, so that the button never hides its last row. */
export const MENU_CLEARANCE = 76;

const ENTRIES: { title: string; glyph: Glyph; href: Href }[] = [
  { title: words.company.about, glyph: Info, href: '/about' },
  { title: words.company.contact, glyph: Phone, href: '/contact' },
  { title: words.media.services, glyph: Images, href: '/services' },
];

function RoundButton({
  glyph,
  label,
  onPress,
}: {
  glyph: Glyph;
  label: string;
  onPress: () => void;
}): ReactNode {
  return (
    <Tap
      aria-label={label}
      onPress={onPress}
      className="h-12 w-12 items-center justify-center rounded-full border border-glass-line bg-night shadow-md"
    >
      <Icon glyph={glyph} size={22} tone="gold" />
    </Tap>
  );
}

function Overlay({ onClose }: { onClose: () => void }): ReactNode {
  const { bottom } = useSafeAreaInsets();
  useDismiss(onClose);
  const go = (href: Href): void => {
    onClose();
    router.push(href);
  };
  return (
    <View
      role="dialog"
      aria-modal
      accessibilityViewIsModal
      onAccessibilityEscape={onClose}
      aria-label={words.common.menu}
      className="absolute inset-0 items-end justify-end gap-3 px-4"
      style={{ paddingBottom: bottom + 68 }}
    >
      <Pressable aria-hidden tabIndex={-1} onPress={onClose} className="absolute inset-0 bg-black/30" />
      <View className="w-60 rounded-2xl border border-line bg-surface px-3 py-1.5">
        {ENTRIES.map(({ href, ...entry }) => (
          <LinkRow key={entry.title} {...entry} onPress={() => go(href)} />
        ))}
      </View>
      <RoundButton glyph={X} label={words.common.close} onPress={onClose} />
    </View>
  );
}

/** About Us, Contact Us and Services. `docked` sits it in a bar of buttons instead of over the content. */
export const FloatingMenu = memo(function FloatingMenu({ docked = false }: { docked?: boolean }) {
  const [open, setOpen] = useState(false);
  const focused = useIsFocused();
  return (
    <View className={docked ? '' : 'absolute bottom-2.5 right-4'}>
      <RoundButton glyph={Menu} label={words.common.menu} onPress={() => setOpen(true)} />
      {open && focused && (
        <Portal name="floating-menu">
          <Overlay key="floating-menu" onClose={() => setOpen(false)} />
        </Portal>
      )}
    </View>
  );
});

import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import User from 'lucide-react-native/icons/user';
import Users from 'lucide-react-native/icons/users';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { AssociateDetails } from '@/components/account/AssociateDetails';
import { Page } from '@/components/shell/Page';
import { Button } from '@/components/ui/Button';
import { PagedList } from '@/components/ui/PagedList';
import { NotLoaded, Placeholder } from '@/components/ui/Placeholder';
import { LinkRow } from '@/components/ui/Rows';
import { Sheet } from '@/components/ui/Sheet';
import { useAssociates } from '@/hooks/useAssociates';
import { words } from '@/i18n';

export default function AssociatesScreen(): ReactNode {
  const { data, error, refetch } = useAssociates();
  const [openedId, setOpenedId] = useState<string>();
  const opened = data?.find(({ id }) => id === openedId);
  return (
    <Page
      scroll={false}
      title={words.associates.title}
      footer={
        <Button icon={Plus} label={words.associates.invite} onPress={() => router.push('/office/invite')} />
      }
    >
      {data ? (
        <PagedList
          items={data}
          question=""
          ListEmptyComponent={
            <Placeholder glyph={Users} title={words.associates.none} body={words.associates.noneHint} />
          }
          renderItem={({ item }) => (
            <View className="border-b border-line bg-surface px-4 py-1">
              <LinkRow
                glyph={User}
                title={item.displayName}
                detail={words.associates.detail(item)}
                onPress={() => setOpenedId(item.id)}
              />
            </View>
          )}
        />
      ) : (
        <NotLoaded error={error} onRetry={() => void refetch()} />
      )}
      {opened && (
        <Sheet title={opened.displayName} onClose={() => setOpenedId(undefined)}>
          <AssociateDetails associate={opened} />
        </Sheet>
      )}
    </Page>
  );
}

import { useNavigation } from '@react-navigation/native';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { useWords } from '../../i18n/useWords.ts';
import { Button, EmptyState, Header, Screen } from '../../kit/index.ts';

/** For a link to a route or stop that this release's data doesn't have. */
export function GoneScreen({ title, message }: { title: string; message: string }): ReactElement {
  const { t } = useWords();
  const { navigate } = useNavigation();
  return (
    <Screen>
      <Header title={title} />
      <ScrollView contentContainerStyle={{ flexGrow: 1 }}>
        <EmptyState glyph={SearchX} message={message}>
          <Button
            label={t('common.tabs.Search')}
            onPress={() => navigate('Tabs', { screen: 'Search' }, { pop: true })}
          />
        </EmptyState>
      </ScrollView>
    </Screen>
  );
}

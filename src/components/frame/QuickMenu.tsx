import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAccountClosed } from '../../hooks/home/useHome';
import { useAppNavigation } from '../../hooks/navigation/useAppNavigation';
import { sizes, spacing } from '../../theme/tokens';
import { Appear } from '../common/Appear';
import { RowGroup } from '../common/Card';
import { ListRow } from '../common/ListRow';
import { Scrim } from '../common/SheetHolders';
import { Surface } from '../common/Surface';
import { RaisedButton } from './RaisedButton';
import { SHORTCUTS } from './shortcuts';

const ENTRIES = ['Transfer', 'Receive', 'Savings', 'Assistant'] as const;
const ONCE_CLOSED = ['Assistant'] as const;

export function QuickMenu({ onClose }: { onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const entries = useAccountClosed() ? ONCE_CLOSED : ENTRIES;
  const { bottom } = useSafeAreaInsets();
  return (
    <Modal
      aria-label={t('shortcuts.menu')}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}
    >
      <Surface>
        <Scrim onPress={onClose} />
        <View style={[styles.anchor, { bottom }]}>
          <Appear>
            <RowGroup>
              {entries.map(name => (
                <ListRow
                  key={name}
                  {...SHORTCUTS[name]}
                  title={t(`shortcuts.${name}`)}
                  trailing={null}
                  onPress={() => {
                    onClose();
                    navigation.navigate(name);
                  }}
                />
              ))}
            </RowGroup>
          </Appear>
          <RaisedButton icon={X} label={t('common.close')} onPress={onClose} />
        </View>
      </Surface>
    </Modal>
  );
}

const styles = StyleSheet.create({
  anchor: {
    position: 'absolute',
    alignSelf: 'center',
    width: sizes.menu,
    paddingBottom: spacing.xl + sizes.raisedButton + spacing.lg,
  },
});

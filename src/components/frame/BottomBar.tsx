import { useRoute } from '@react-navigation/native';
import type { LucideIcon } from 'lucide-react-native';
import ChartPie from 'lucide-react-native/icons/chart-pie';
import CreditCard from 'lucide-react-native/icons/credit-card';
import House from 'lucide-react-native/icons/house';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAppNavigation } from '../../hooks/navigation/useAppNavigation';
import { switchTab, type TabName } from '../../navigation/links';
import { colors, sizes, spacing } from '../../theme/tokens';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';
import { QuickMenu } from './QuickMenu';
import { RaisedButton } from './RaisedButton';

/** Like the system's own bar, labels grow a little and no more. */
const LABEL_MAX_SCALE = 1.3;

function Tab({
  name,
  icon: Icon,
}: {
  name: TabName;
  icon: LucideIcon;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const selected = useRoute().name === name;
  const ink = selected ? 'primary' : 'secondary';
  return (
    <Touchable
      role="tab"
      aria-selected={selected}
      style={styles.slot}
      onPress={() => selected || navigation.dispatch(switchTab(name))}
    >
      <Icon
        color={colors[ink]}
        size={sizes.iconLarge}
        strokeWidth={selected ? 2.25 : 1.75}
      />
      <Text
        variant="caption"
        color={ink}
        maxFontSizeMultiplier={LABEL_MAX_SCALE}
      >
        {t(`tabs.${name}`)}
      </Text>
    </Touchable>
  );
}

export function BottomBar(): ReactNode {
  const { t } = useTranslation();
  const [menuOpen, setMenuOpen] = useState(false);
  return (
    <View>
      <View role="tablist" style={styles.bar}>
        <Tab name="Home" icon={House} />
        <Tab name="Cards" icon={CreditCard} />
        <View style={styles.slot} />
        <Tab name="Coach" icon={ChartPie} />
        <Tab name="More" icon={LayoutGrid} />
      </View>
      <RaisedButton
        icon={Plus}
        label={t('shortcuts.menu')}
        onPress={() => setMenuOpen(true)}
      />
      {menuOpen && <QuickMenu onClose={() => setMenuOpen(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', height: sizes.bottomBar },
  slot: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs / 2,
  },
});

import LogOut from 'lucide-react-native/icons/log-out';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { StaffMember } from '@galet/contract/api';
import { IconButton } from '../../../src/components/common/IconButton';
import { LanguagePill } from '../../../src/components/common/LanguagePill';
import { Column, Row } from '../../../src/components/common/Layout';
import { Pill } from '../../../src/components/common/Pill';
import { Text } from '../../../src/components/common/Text';
import { Touchable } from '../../../src/components/common/Touchable';
import { useSession } from '../../../src/hooks/session/useSession';
import { colors, radii, sizes, spacing } from '../../../src/theme/tokens';
import { useColumns } from '../../hooks/useColumns';
import type { Sections } from '../../hooks/useSections';
import { useWords } from '../../hooks/useWords';
import { Brand } from './Brand';

function SectionLinks({ names, current, waiting, open }: Sections): ReactNode {
  const t = useWords();
  return (
    <Row role="navigation" gap="none" wrap fill>
      {names.map(name => (
        <Touchable
          key={name}
          aria-current={name === current && 'page'}
          style={[styles.link, name === current && styles.current]}
          onPress={() => open(name)}
        >
          <Text
            variant="strong"
            color={name === current ? 'primary' : 'secondary'}
          >
            {t(`sections.${name}`)}
          </Text>
          {waiting[name] ? (
            <Pill label={String(waiting[name])} tone="warning" />
          ) : null}
        </Touchable>
      ))}
    </Row>
  );
}

export function TopBar(props: {
  me: StaffMember;
  sections: Sections;
}): ReactNode {
  const t = useWords();
  const session = useSession();
  const columns = useColumns();
  const links = <SectionLinks {...props.sections} />;
  return (
    <Column role="banner" gap="xs" style={styles.bar}>
      <Row gap="lg" justify="space-between">
        <Brand />
        {columns === 3 && links}
        <Row>
          <LanguagePill />
          {columns > 1 && (
            <Column gap="none" style={styles.me}>
              <Text variant="strong" numberOfLines={1}>
                {props.me.name}
              </Text>
              <Text variant="caption" color="secondary">
                {t(`roles.${props.me.role}.name`)}
              </Text>
            </Column>
          )}
          <IconButton
            icon={LogOut}
            label={t('signOut')}
            onPress={session.end}
          />
        </Row>
      </Row>
      {columns < 3 && <Row>{links}</Row>}
    </Column>
  );
}

const styles = StyleSheet.create({
  bar: {
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.sm,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
    backgroundColor: colors.card,
  },
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.touch,
    paddingHorizontal: spacing.md,
    borderRadius: radii.md,
  },
  current: { backgroundColor: colors.primaryTint },
  me: { maxWidth: sizes.menu },
});

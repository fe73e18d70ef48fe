import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PLAN_CODES } from '@galet/contract/plans';
import { Appear } from '../../components/common/Appear';
import { Frame } from '../../components/common/Frame';
import { LanguagePill } from '../../components/common/LanguagePill';
import { Column, Row } from '../../components/common/Layout';
import { Mark } from '../../components/common/Mark';
import { Footer } from '../../components/common/Screen';
import { Text } from '../../components/common/Text';
import { TierCard } from '../../components/common/TierCard';
import { Touchable } from '../../components/common/Touchable';
import { WelcomeActions } from '../../components/welcome/WelcomeActions';
import type { ScreenProps } from '../../navigation/types';
import { sizes } from '../../theme/tokens';

export function WelcomeScreen({
  navigation,
}: ScreenProps<'Welcome'>): ReactNode {
  const { t } = useTranslation();
  return (
    <Frame
      header={
        <Row gap="sm">
          <Mark size={sizes.tile} />
          <Text variant="greeting" color="primary" heading={1} fill>
            Galet
          </Text>
          <LanguagePill />
        </Row>
      }
      bottom={
        <Footer>
          <WelcomeActions />
        </Footer>
      }
    >
      <Column>
        <Text variant="title">{t('welcome.line')}</Text>
        {PLAN_CODES.map((plan, order) => (
          <Appear key={plan} order={order}>
            <Touchable
              accessibilityHint={t('welcome.open')}
              onPress={() => navigation.navigate('Onboarding', { plan })}
            >
              <TierCard plan={plan} />
            </Touchable>
          </Appear>
        ))}
      </Column>
    </Frame>
  );
}

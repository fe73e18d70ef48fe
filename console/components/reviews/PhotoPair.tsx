import Maximize from 'lucide-react-native/icons/maximize-2';
import Minimize from 'lucide-react-native/icons/minimize-2';
import { useState, type ReactNode } from 'react';
import { Image, StyleSheet } from 'react-native';
import type { Photo } from '@galet/contract/api';
import { Button } from '../../../src/components/common/Button';
import { Card } from '../../../src/components/common/Card';
import { IconButton } from '../../../src/components/common/IconButton';
import { Column, Row } from '../../../src/components/common/Layout';
import { Text } from '../../../src/components/common/Text';
import { colors, radii, spacing } from '../../../src/theme/tokens';
import { usePhoto } from '../../hooks/usePhoto';
import { useWords } from '../../hooks/useWords';

function PhotoCard({ id, kind }: Photo): ReactNode {
  const t = useWords();
  const { uri, failed, retry } = usePhoto(id);
  const [large, setLarge] = useState(false);
  const name = t(`reviews.photos.${kind}`);
  return (
    <Card gap="xs" style={[styles.card, large && styles.large]}>
      <Row>
        <Text variant="strong" fill>
          {name}
        </Text>
        <IconButton
          icon={large ? Minimize : Maximize}
          label={t(large ? 'reviews.reduce' : 'reviews.enlarge', { name })}
          onPress={() => setLarge(!large)}
        />
      </Row>
      <Column align="center" justify="center" style={styles.frame}>
        {uri && (
          <Image
            role="img"
            source={{ uri }}
            aria-label={name}
            resizeMode="contain"
            style={StyleSheet.absoluteFill}
          />
        )}
        {failed && (
          <Button
            label={t('reviews.reloadPhoto')}
            variant="secondary"
            onPress={retry}
          />
        )}
      </Column>
    </Card>
  );
}

export function PhotoPair({ photos }: { photos: readonly Photo[] }): ReactNode {
  return (
    <Row gap="lg" align="flex-start" wrap>
      {photos.map(photo => (
        <PhotoCard key={photo.id} {...photo} />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  card: {
    flexGrow: 1,
    flexBasis: '40%',
    padding: spacing.md,
    paddingTop: spacing.xs,
  },
  large: { flexBasis: '100%' },
  frame: {
    aspectRatio: 3 / 2,
    overflow: 'hidden',
    borderRadius: radii.md,
    backgroundColor: colors.divider,
  },
});

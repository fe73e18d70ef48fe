import Camera from 'lucide-react-native/icons/camera';
import IdCard from 'lucide-react-native/icons/id-card';
import Images from 'lucide-react-native/icons/images';
import ScanFace from 'lucide-react-native/icons/scan-face';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet } from 'react-native';
import type {
  IdentityPhotos,
  PhotoKind,
} from '../../hooks/onboarding/useIdentityPhotos';
import { colors, radii } from '../../theme/tokens';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { IconTile } from '../common/IconTile';
import { Column, Row } from '../common/Layout';
import { Notice } from '../common/Notice';
import { Text } from '../common/Text';

interface Props {
  capture: IdentityPhotos;
}

const ICONS = { idPhoto: IdCard, selfie: ScanFace };

function Slot({ capture, kind }: Props & { kind: PhotoKind }): ReactNode {
  const { t } = useTranslation();
  const photo = capture.photos[kind];
  const title = t(`photos.${kind}.title`);
  const takeLabel = t(photo ? 'photos.retake' : 'photos.take');
  return (
    <Card>
      <Row>
        <IconTile icon={ICONS[kind]} tone={photo ? 'success' : 'primary'} />
        <Column gap="none" fill>
          <Text variant="button">{title}</Text>
          <Text variant="small" color="secondary">
            {t(`photos.${kind}.advice`)}
          </Text>
        </Column>
      </Row>
      {photo && (
        <Image
          role="img"
          aria-label={title}
          source={{ uri: photo.uri }}
          resizeMode="contain"
          style={styles.preview}
        />
      )}
      <Row gap="xs" wrap>
        {!capture.cameraDenied && (
          <Button
            label={takeLabel}
            accessibilityLabel={`${takeLabel}, ${title}`}
            icon={Camera}
            variant="secondary"
            compact
            onPress={() => capture.take(kind)}
          />
        )}
        <Button
          label={t('photos.gallery')}
          accessibilityLabel={`${t('photos.gallery')}, ${title}`}
          icon={Images}
          variant={capture.cameraDenied ? 'secondary' : 'quiet'}
          compact
          onPress={() => capture.pick(kind)}
        />
      </Row>
    </Card>
  );
}

/** `reviewReason` says why a reviewer asked for new photos. */
export function PhotoSlots({
  capture,
  reviewReason,
}: Props & { reviewReason?: string | null }): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      {reviewReason ? (
        <Notice
          tone="warning"
          title={t('onboarding.documents.again')}
          message={reviewReason}
        />
      ) : null}
      {capture.cameraDenied && <Notice message={t('photos.cameraDenied')} />}
      <Slot capture={capture} kind="idPhoto" />
      <Slot capture={capture} kind="selfie" />
    </>
  );
}

const styles = StyleSheet.create({
  preview: {
    width: '100%',
    aspectRatio: 1.6,
    borderRadius: radii.md,
    backgroundColor: colors.divider,
  },
});

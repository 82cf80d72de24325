import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../../components/IconButton';
import { ChevronLeftIcon, ChevronRightIcon } from '../../../components/icons';
import { Text } from '../../../components/Text';
import { fitPlacement } from '../../../engine/fit';
import { useFormats } from '../../../hooks/appContext';
import { useMeasuredSize } from '../../../hooks/useMeasuredSize';
import { dimensions } from '../../../i18n/formats';
import { metrics, stage } from '../../../theme';
import { useReadableImages } from '../useReadableImages';
import type { FitPreviewProps } from './FitPreview';
import { FitPreview } from './FitPreview';

/** Less than this cannot be seen. */
const NOTABLE_ENLARGEMENT = 1.05;

/** The live preview, paging through the picked images. */
export function ResizeStage(look: FitPreviewProps) {
  const { t } = useTranslation();
  const formats = useFormats();
  const images = useReadableImages();
  const [room, onLayout] = useMeasuredSize();
  const [turns, setTurns] = useState(0);
  const index = turns % images.length;
  const image = images[index];
  if (!image) {
    return null;
  }
  const { from, to } = fitPlacement(image.info, look.target, look.fit);
  const enlargement = Math.max(to.width / from.width, to.height / from.height);
  const size = dimensions(look.target);

  return (
    <View style={styles.stage}>
      <View
        accessible
        role="img"
        aria-label={t('resize.preview', { name: image.name, size })}
        style={styles.picture}
        onLayout={onLayout}
      >
        {room && <FitPreview {...look} image={image} room={room} />}
      </View>
      <View style={styles.bar}>
        <View style={styles.facts}>
          <Text variant="label" colour={stage.ink}>
            {size}
          </Text>
          {enlargement >= NOTABLE_ENLARGEMENT && (
            <Text variant="caption" colour={stage.warning}>
              {t('resize.enlarged', { times: formats.figure(enlargement) })}
            </Text>
          )}
        </View>
        {images.length > 1 && (
          <View style={styles.pager}>
            <IconButton
              kind="onStage"
              label={t('resize.previous')}
              icon={ChevronLeftIcon}
              style={styles.arrow}
              onPress={() => setTurns(index + images.length - 1)}
            />
            <Text
              variant="label"
              colour={stage.ink}
            >{`${index + 1} / ${images.length}`}</Text>
            <IconButton
              kind="onStage"
              label={t('resize.next')}
              icon={ChevronRightIcon}
              style={styles.arrow}
              onPress={() => setTurns(index + 1)}
            />
          </View>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  stage: {
    overflow: 'hidden',
    borderRadius: metrics.radius,
    backgroundColor: stage.ground,
  },
  picture: { aspectRatio: 1.85 },
  bar: {
    minHeight: metrics.touch,
    flexDirection: 'row',
    alignItems: 'center',
    marginTop: -6,
  },
  facts: { flex: 1, paddingHorizontal: 14, paddingVertical: 5 },
  pager: { flexDirection: 'row', alignItems: 'center' },
  arrow: { backgroundColor: stage.ground },
});

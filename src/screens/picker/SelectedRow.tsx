import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { IconButton } from '../../components/IconButton';
import { XIcon } from '../../components/icons';
import { Remark, Row } from '../../components/Row';
import { Thumbnail } from '../../components/Thumbnail';
import { useFormats, useSelection } from '../../hooks/appContext';
import type { StagedImage } from '../../jobs/createJob';
import { isBeingRead } from '../../stores/selectionStore';

export const SelectedRow = memo(({ image }: { image: StagedImage }) => {
  const { t } = useTranslation();
  const formats = useFormats();
  const remove = useSelection(selection => selection.remove);
  const { name, info, thumbnail, errorCode } = image;
  return (
    <Row
      leading={<Thumbnail path={thumbnail?.path} broken={Boolean(errorCode)} />}
      title={name}
      detail={
        isBeingRead(image)
          ? t('picker.reading')
          : info && formats.imageFacts(info)
      }
      trailing={
        <IconButton
          label={t('picker.remove', { name })}
          icon={XIcon}
          style={styles.remove}
          onPress={() => remove(image)}
        />
      }
    >
      {errorCode && (
        <Remark tint="red">{formats.error(errorCode, info?.format)}</Remark>
      )}
    </Row>
  );
});

const styles = StyleSheet.create({ remove: { marginHorizontal: -10 } });

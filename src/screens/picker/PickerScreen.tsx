import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { useCardStyles } from '../../components/Card';
import { CardList } from '../../components/CardList';
import { EmptyState } from '../../components/EmptyState';
import { HeaderCard } from '../../components/HeaderCard';
import {
  FolderOpenIcon,
  ImagePlusIcon,
  ImagesIcon,
} from '../../components/icons';
import { IconTile } from '../../components/IconTile';
import { Notice } from '../../components/Notice';
import { pageStyles } from '../../components/PageScroll';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { Spinner } from '../../components/Spinner';
import { TileContent, TileGrid } from '../../components/Tile';
import { Touchable } from '../../components/Touchable';
import { useFormats, useSelection, useServices } from '../../hooks/appContext';
import { useOnLeave } from '../../hooks/useOnLeave';
import { dotted } from '../../i18n/formats';
import { MAX_IMAGES } from '../../jobs/presets';
import type { ScreenProps } from '../../navigation/routes';
import {
  isBeingRead,
  isReadable,
  totalBytes,
} from '../../stores/selectionStore';
import { SelectedRow } from './SelectedRow';
import { usePhotoAccessRefused } from './usePhotoAccessRefused';

const SOURCES = [
  { source: 'photos', icon: ImagesIcon, tint: 'blue' },
  { source: 'files', icon: FolderOpenIcon, tint: 'violet' },
] as const;

const LIMIT = { max: MAX_IMAGES };

export function PickerScreen({ navigation, route }: ScreenProps<'picker'>) {
  const { tool } = route.params;
  const { t } = useTranslation();
  const formats = useFormats();
  const { card } = useCardStyles();
  const { permissions } = useServices();
  const { images, isPicking, leftOut, pickError, pick, clear } = useSelection(
    selection => selection,
  );
  const isAccessRefused = usePhotoAccessRefused();
  const isFull = images.length === MAX_IMAGES;
  const isReady =
    !isPicking && images.some(isReadable) && !images.some(isBeingRead);

  useOnLeave(clear);

  return (
    <Screen
      header={
        <HeaderCard
          title={t('picker.title')}
          action={isPicking && <Spinner label={t('picker.reading')} />}
          detail={dotted(
            t(`common.tools.${tool}`),
            t('picker.count', { selected: images.length, ...LIMIT }),
          )}
        />
      }
      footer={
        <Button
          label={t('picker.next')}
          disabled={!isReady}
          onPress={() => navigation.navigate(tool)}
        />
      }
    >
      <TileGrid>
        {SOURCES.map(({ source, ...emblem }) => (
          <Touchable
            key={source}
            style={[card, pageStyles.fill]}
            disabled={isFull || isPicking}
            onPress={() => pick(source)}
          >
            <TileContent
              leading={<IconTile {...emblem} />}
              title={t(`picker.${source}.title`)}
              hint={t(`picker.${source}.hint`)}
            />
          </Touchable>
        ))}
      </TileGrid>
      {isAccessRefused && (
        <Notice
          tint="amber"
          title={t('picker.denied.title')}
          message={t('picker.denied.message')}
          action={{
            label: t('common.openSettings'),
            onPress: () => permissions.openSettings(),
          }}
        />
      )}
      {pickError && <Notice tint="red" message={formats.error(pickError)} />}
      {isFull && (
        <Notice
          tint="amber"
          title={
            leftOut > 0 ? t('picker.leftOut', { count: leftOut }) : undefined
          }
          message={t('picker.full', LIMIT)}
        />
      )}
      {images.length === 0 ? (
        <EmptyState
          icon={ImagePlusIcon}
          tint="blue"
          title={t('picker.empty.title')}
          message={t('picker.empty.message', LIMIT)}
        />
      ) : (
        <Section
          title={dotted(
            t('picker.selected'),
            formats.bytes(totalBytes(images)),
          )}
        >
          <CardList>
            {images.map(image => (
              <SelectedRow key={image.path} image={image} />
            ))}
          </CardList>
        </Section>
      )}
    </Screen>
  );
}

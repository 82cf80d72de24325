import {
  FolderDownIcon,
  ImageDownIcon,
  ShareIcon,
} from '../../components/icons';

export const DESTINATION_ICONS = {
  gallery: ImageDownIcon,
  files: FolderDownIcon,
  share: ShareIcon,
};

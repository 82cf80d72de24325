import { useShallow } from 'zustand/react/shallow';
import { useSelection } from '../../hooks/appContext';
import { isReadable } from '../../stores/selectionStore';

export const useReadableImages = () =>
  useSelection(useShallow(({ images }) => images.filter(isReadable)));

import {useWindowDimensions} from 'react-native';
import {size} from '@/theme';

/** The content's width, shrunk by as much as the phone's text is enlarged. */
export function useRoom() {
  const {width, fontScale} = useWindowDimensions();
  return Math.min(width, size.content) / fontScale;
}

export const ROOM_FOR_TWO = 290;

/** Whether two things can stand side by side. */
export const useHasRoom = () => useRoom() >= ROOM_FOR_TWO;

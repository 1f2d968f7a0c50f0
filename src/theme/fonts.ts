import { Figtree_500Medium } from '@expo-google-fonts/figtree/500Medium';
import { Figtree_700Bold } from '@expo-google-fonts/figtree/700Bold';
import { Newsreader_500Medium } from '@expo-google-fonts/newsreader/500Medium';

import { FONT_FAMILIES } from './typography';

export const FONT_ASSETS = {
  [FONT_FAMILIES.serif]: Newsreader_500Medium,
  [FONT_FAMILIES.sans]: Figtree_500Medium,
  [FONT_FAMILIES.sansBold]: Figtree_700Bold,
};

import { DMSans_500Medium } from '@expo-google-fonts/dm-sans/500Medium';
import { DMSans_700Bold } from '@expo-google-fonts/dm-sans/700Bold';
import { DMSans_800ExtraBold } from '@expo-google-fonts/dm-sans/800ExtraBold';
import { NotoSansThai_500Medium } from '@expo-google-fonts/noto-sans-thai/500Medium';
import { NotoSansThai_700Bold } from '@expo-google-fonts/noto-sans-thai/700Bold';

// Imported one face at a time: a package's root would ship every weight.
export const fontFiles = {
  DMSans_500Medium,
  DMSans_700Bold,
  DMSans_800ExtraBold,
  NotoSansThai_500Medium,
  NotoSansThai_700Bold,
};

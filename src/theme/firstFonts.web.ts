// A browser's first screen waits only for the Latin letters: 110 KB, of 1.4 MB. It fetches a whole
// font when some text needs more, as a name like Nguyễn does.

import Inter_400Regular from "@fontsource/inter/files/inter-latin-400-normal.woff2";
import Inter_500Medium from "@fontsource/inter/files/inter-latin-500-normal.woff2";
import Inter_600SemiBold from "@fontsource/inter/files/inter-latin-600-normal.woff2";
import Inter_700Bold from "@fontsource/inter/files/inter-latin-700-normal.woff2";
import Outfit_700Bold from "@fontsource/outfit/files/outfit-latin-700-normal.woff2";
import { Asset } from "expo-asset";
import { WHOLE_FONTS } from "./fonts";

const OTHER_LETTERS: FontFaceDescriptors = { unicodeRange: "U+0100-1FFF", display: "swap" };

export const FIRST_FONTS: typeof WHOLE_FONTS = {
    Inter_400Regular,
    Inter_500Medium,
    Inter_600SemiBold,
    Inter_700Bold,
    Outfit_700Bold,
};

for (const [family, file] of Object.entries(WHOLE_FONTS)) {
    document.fonts.add(new FontFace(family, `url("${Asset.fromModule(file).uri}")`, OTHER_LETTERS));
}

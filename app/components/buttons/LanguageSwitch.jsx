import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useDispatch, useSelector } from "react-redux";
import { FONTS } from "../../constants/theme";
import { changeLanguage } from "../../store/core/languageThunks";
import { selectLanguage } from "../../store/core/preferencesSlice";
import SegmentedControl from "./SegmentedControl";

// Each language is named in its own script and typeface, whichever is active.
const LANGUAGE_OPTIONS = [
  { value: "en", title: "EN", textStyle: { fontFamily: FONTS.en.semiBold } },
  { value: "ar", title: "عربي", textStyle: { fontFamily: FONTS.ar.semiBold } },
];

export default function LanguageSwitch() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const language = useSelector(selectLanguage);
  return (
    <SegmentedControl
      label={t("language")}
      options={LANGUAGE_OPTIONS}
      value={language}
      onChange={(value) => dispatch(changeLanguage(value))}
      style={styles.control}
    />
  );
}

const styles = StyleSheet.create({
  control: { width: 124 },
});

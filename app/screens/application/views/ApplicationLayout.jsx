import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useSelector } from "react-redux";
import DoubleTapGuard from "../../../components/buttons/DoubleTapGuard";
import Column from "../../../components/layout/Column";
import Screen from "../../../components/screen/Screen";
import { selectApplication } from "../../../store/application/applicationSlice";

export default function ApplicationLayout({ footer, scrollRef, contentRef, children }) {
  const { t } = useTranslation("application");
  const updateKind = useSelector(selectApplication)?.updateKind;
  return (
    <Screen
      header={{ title: t(updateKind ? "documents.title" : "title") }}
      footer={footer && <DoubleTapGuard>{footer}</DoubleTapGuard>}
      scrollRef={scrollRef}
    >
      <Column ref={contentRef} gap="medium" style={styles.content}>
        {children}
      </Column>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
});

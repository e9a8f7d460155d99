import { useCallback, useState } from "react";
import DialogProvider from "../components/overlays/DialogProvider";
import { ModalSheetProvider } from "../components/overlays/ModalSheet";
import { OpenSosContext } from "../hooks/useOpenSos";
import SafetyCheckSheet from "../screens/help/SafetyCheckSheet";
import SosSheet from "../screens/help/SosSheet";

/** Hosts the dialogs and sheets, and the SOS sheet, which each of them can open. */
export default function OverlayProvider({ children }) {
  const [isSosOpen, setIsSosOpen] = useState(false);
  const openSos = useCallback(() => setIsSosOpen(true), []);

  return (
    <OpenSosContext value={openSos}>
      <DialogProvider>
        <ModalSheetProvider>
          {children}
          {isSosOpen ? <SosSheet onClose={() => setIsSosOpen(false)} /> : <SafetyCheckSheet />}
        </ModalSheetProvider>
      </DialogProvider>
    </OpenSosContext>
  );
}

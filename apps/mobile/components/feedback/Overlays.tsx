import { Sheet } from '@/components/sheets/Sheet';
import { useSheets } from '@/lib/feedback/sheets';
import { useToast } from '@/lib/feedback/toasts';
import { ToastView } from './ToastView';

/** Draws the open sheets and the current toast over every screen. */
export function Overlays() {
  const sheets = useSheets((state) => state.stack);
  const toast = useToast((state) => state.current);
  return (
    <>
      {sheets.map((sheet) => (
        <Sheet key={sheet.id} {...sheet} />
      ))}
      {toast && <ToastView key={toast.id} {...toast} />}
    </>
  );
}

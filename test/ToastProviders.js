import ToastHost from '../src/components/ToastHost';
import { ImmersiveModeProvider } from '../src/contexts/ImmersiveModeContext';
import { ServicesContext } from '../src/contexts/ServicesContext';
import { ToastProvider } from '../src/contexts/ToastContext';
import { deviceServices } from '../src/services/deviceServices';

/** The part of App that shows toasts. */
const ToastProviders = ({ children }) => (
  <ServicesContext value={deviceServices}>
    <ToastProvider>
      <ImmersiveModeProvider>
        {children}
        <ToastHost />
      </ImmersiveModeProvider>
    </ToastProvider>
  </ServicesContext>
);

export default ToastProviders;

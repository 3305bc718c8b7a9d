import { Toaster } from 'sonner-native';
import { useColors } from '../theme/styles';
import { sizes, typography } from '../theme/theme';

export { toast as library } from 'sonner-native';

export function ToastHost() {
  const colors = useColors();
  return (
    <Toaster
      theme="dark"
      position="top-center"
      toastOptions={{
        style: { backgroundColor: colors.chromeRaised, borderRadius: sizes.radius },
        titleStyle: { ...typography.body, color: colors.onChrome },
      }}
    />
  );
}

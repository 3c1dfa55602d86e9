import Toast from 'react-native-toast-message';
import { create } from 'zustand';

export interface ToastAction {
  label: string;
  onPress: () => void;
}

export const useToastShown = create<boolean>(() => false);

export function toast(message: string, action?: ToastAction): void {
  Toast.show({
    type: 'snack',
    text1: message,
    props: { action },
    visibilityTime: action ? 7000 : 4000,
    onShow: () => useToastShown.setState(true),
    onHide: () => useToastShown.setState(false),
  });
}

export const dismissToast = (): void => Toast.hide();

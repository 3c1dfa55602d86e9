import { useNavigation } from 'expo-router/react-navigation';
import { startTransition, useEffect, useState } from 'react';

/** Whether this screen is the one shown. The screen being left learns it after the next one is drawn. */
export function useInSight(): boolean {
  const navigation = useNavigation();
  const [inSight, setInSight] = useState(() => navigation.isFocused());
  useEffect(() => {
    function update(): void {
      if (navigation.isFocused()) setInSight(true);
      else startTransition(() => setInSight(false));
    }
    update();
    const stops = [navigation.addListener('focus', update), navigation.addListener('blur', update)];
    return () => stops.forEach((stop) => stop());
  }, [navigation]);
  return inSight;
}

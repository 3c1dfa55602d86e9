export { Storage as localData } from 'expo-sqlite/kv-store';

// expo-sqlite's web build fails in a second tab and on plain HTTP.
export { default as localData } from '@react-native-async-storage/async-storage';

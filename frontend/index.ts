import 'intl-pluralrules';
// The web build must know its direction before any component loads.
import './device/direction';
import 'expo-router/entry';

export { default as geolocation } from '@react-native-community/geolocation';

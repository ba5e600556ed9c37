export {
  deleteItemAsync as removeStored,
  getItemAsync as readStored,
  setItemAsync as writeStored,
} from 'expo-secure-store';

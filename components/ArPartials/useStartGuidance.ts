import {useNavigation} from '@react-navigation/native';
import type {Destination} from '../../models/destination';
import {useStoreDispatch} from '../../redux/hooks/storeHooks';
import {setDestination} from '../../redux/slices/arSlice';
import {closeSheet} from '../../redux/slices/sheetSlice';

/** Returns the function that shows AR View, guiding to `destination`, from any screen or sheet. */
export const useStartGuidance = () => {
  const dispatch = useStoreDispatch();
  const navigation = useNavigation();

  return (destination: Destination) => {
    dispatch(setDestination(destination));
    dispatch(closeSheet());
    navigation.navigate('Tabs', {screen: 'Camera'}, {pop: true});
  };
};

import { useNavigation } from '@react-navigation/native';

/** Gives a function that ends a flow on one of a cat's tabs, with only the Cat list behind it. */
export default function useOpenCat() {
  const navigation = useNavigation();
  return (catId, tab) => {
    const { routes } = navigation.getState();
    const kept = (name) => ({ name, key: routes.find((route) => route.name === name)?.key });
    navigation.reset({ routes: [kept('Cats'), { ...kept('Cat'), params: { catId, tab } }] });
  };
}

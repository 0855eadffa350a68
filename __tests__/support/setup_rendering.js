import {configure} from '@testing-library/react-native';

// The first render of a file also loads React Native's lazy modules.
configure({asyncUtilTimeout: 20000});

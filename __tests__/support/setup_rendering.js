import {configure} from '@testing-library/react-native';

// The first render of a file also loads React Native's lazy modules.
configure({asyncUtilTimeout: 20000});

// React captures a stack for each element, and Jest's limit is 100 frames.
Error.stackTraceLimit = 10;

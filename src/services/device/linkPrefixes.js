import { createURL } from 'expo-linking';

export const linkPrefixes = [createURL('/')];

import AsyncStorage from '@react-native-async-storage/async-storage';
import { createSlice } from '@reduxjs/toolkit';

const KEY = 'tamtrade.preferences';
const DEFAULTS = { notifyAlerts: true, notifyOrders: true };

/**
 * The choices of the user who is signed in (`ownerId`). Those of others who use this device wait in
 * `others`. The language is the device's, so that the sign-in screen stays readable.
 */
export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState: DEFAULTS,
  reducers: {
    preferencesLoaded: (_state, { payload }) => ({ ...DEFAULTS, ...payload }),
    preferencesChanged: (state, { payload }) => ({ ...state, ...payload }),
    ownerChanged(state, { payload: nextId }) {
      const { language, ownerId = nextId, others, ...choices } = state;
      const { [nextId]: own, ...rest } = { ...others, [ownerId]: choices };
      return { ...DEFAULTS, ...own, language, ownerId: nextId, others: rest };
    },
    ownerDeleted: ({ language, others }) => ({ ...DEFAULTS, language, others }),
  },
});

export const { preferencesLoaded, preferencesChanged, ownerChanged, ownerDeleted } =
  preferencesSlice.actions;

export const setPreference = (name, value) => preferencesChanged({ [name]: value });

export const loadPreferences = () => async (dispatch) =>
  dispatch(preferencesLoaded(JSON.parse(await AsyncStorage.getItem(KEY))));

export const savePreferences = (preferences) =>
  AsyncStorage.setItem(KEY, JSON.stringify(preferences));

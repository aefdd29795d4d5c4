import AsyncStorage from '@react-native-async-storage/async-storage';
import { createSlice } from '@reduxjs/toolkit';

const KEY = 'tamtrade.preferences';
const DEFAULTS = { notifyAlerts: true, notifyOrders: true };

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState: DEFAULTS,
  reducers: { replaced: (_state, { payload }) => ({ ...DEFAULTS, ...payload }) },
});

const { replaced } = preferencesSlice.actions;

const save = (preferences) => (dispatch) => {
  dispatch(replaced(preferences));
  return AsyncStorage.setItem(KEY, JSON.stringify(preferences));
};

export const loadPreferences = () => async (dispatch) =>
  dispatch(replaced(JSON.parse(await AsyncStorage.getItem(KEY))));

export const setPreference = (name, value) => (dispatch, getState) =>
  dispatch(save({ ...getState().preferences, [name]: value }));

/** Only the language outlives a sign-out, so that the sign-in screen stays readable. */
export const forgetPreferences = () => (dispatch, getState) =>
  dispatch(save({ language: getState().preferences.language }));

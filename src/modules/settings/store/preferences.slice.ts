import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Language } from '../../../core/api.generated';

/** `device` follows the phone's language. */
export type LanguagePreference = Language | 'device';

const initialState: { language: LanguagePreference } = { language: 'device' };

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState,
  reducers: {
    languageSelected: (state, action: PayloadAction<LanguagePreference>) => {
      state.language = action.payload;
    },
  },
});

export const { languageSelected } = preferencesSlice.actions;

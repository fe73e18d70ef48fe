import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { findBestLanguageTag } from 'react-native-localize';
import { LANGUAGES, type Language } from '@galet/contract/language';

/** The phone's own choices. They outlive a sign-out. */
export interface SettingsState {
  /** Null follows the phone's language. */
  language: Language | null;
  amountsHidden: boolean;
  installationId: string | null;
}

const initialState: SettingsState = {
  language: null,
  amountsHidden: false,
  installationId: null,
};

const phoneLanguage = findBestLanguageTag(LANGUAGES)?.languageTag ?? 'en';

export const settingsSlice = createSlice({
  name: 'settings',
  initialState,
  reducers: {
    settingsChanged: (
      state,
      action: PayloadAction<Partial<SettingsState>>,
    ) => ({ ...state, ...action.payload }),
  },
  selectors: {
    selectLanguage: (state): Language => state.language ?? phoneLanguage,
  },
});

export const { settingsChanged } = settingsSlice.actions;
export const { selectLanguage } = settingsSlice.selectors;

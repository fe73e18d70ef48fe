import type { StackScreenProps } from '@react-navigation/stack';
import type { ComponentType } from 'react';
import type { ChatParams } from './params/chat';
import type { CoreParams } from './params/core';
import type { PaymentsParams } from './params/payments';
import type { ProductsParams } from './params/products';

export type StackParams = CoreParams &
  PaymentsParams &
  ProductsParams &
  ChatParams;

export type ScreenName = keyof StackParams;

export type ScreenProps<Name extends ScreenName> = StackScreenProps<
  StackParams,
  Name
>;

export type ScreenTable = {
  [Name in ScreenName]?: ComponentType<ScreenProps<Name>>;
};

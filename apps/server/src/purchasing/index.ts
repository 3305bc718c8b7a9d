import { api } from '@phone-retail/core';
import { handle, type Area } from '../platform';
import { receiveStock } from './receiving';

export const purchasingArea: Area = {
  handlers: [handle(api.receiveStock, receiveStock)],
};

import { api } from '@phone-retail/core';
import { handle, handleDevice, type Area } from '../platform';
import { createTasks, deleteTask, getTask, getTaskPhoto, listTasks, taskCollection } from './tasks';
import { updateTask, uploadTaskUpdate } from './updates';

export const tasksArea: Area = {
  handlers: [
    handle(api.listTasks, listTasks),
    handle(api.getTask, getTask),
    handle(api.getTaskPhoto, getTaskPhoto),
    handle(api.createTasks, createTasks),
    handle(api.updateTask, updateTask),
    handle(api.deleteTask, deleteTask),
    handleDevice(api.uploadTaskUpdate, uploadTaskUpdate),
  ],
  collections: [taskCollection],
};

import { create } from 'zustand';

export const useToastStore = create(() => ({ toast: null }));

import { createContext } from 'react';

export const ServicesContext = createContext(null);
export const StoresContext = createContext(null);
export const ThemeContext = createContext(null);
export const LayoutContext = createContext(null);

import { StyleSheet } from 'react-native'

/**
 * On a phone, `textAlign: 'left'` and `'right'` mean the start and end of the interface, whatever the text's own script.
 * react-native-web writes one shared rule for each, which is pointed here at the variables that shell.css sets by direction.
 */
export function alignTextAsOnPhones(): void {
  StyleSheet.create({ left: { textAlign: 'left' }, right: { textAlign: 'right' } })
  for (const rule of [...document.styleSheets].flatMap((sheet) => [...sheet.cssRules])) {
    if (rule instanceof CSSStyleRule && ['left', 'right'].includes(rule.style.textAlign)) {
      rule.style.textAlign = `var(--${rule.style.textAlign})`
    }
  }
}

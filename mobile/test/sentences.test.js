import { joinSentences, withFullStop } from '../src/words/sentences';

test('a time that ends in a full stop gets no second one', () => {
  expect(withFullStop('Entrada, 7:30 a.m.')).toBe('Entrada, 7:30 a.m.');
  expect(withFullStop('Entrada, 07:30')).toBe('Entrada, 07:30.');
  expect(joinSentences(['Salida, 6:10 p.m.', 'Sitio: Bodega', 'Vehículo: Ninguno'])).toBe(
    'Salida, 6:10 p.m. Sitio: Bodega. Vehículo: Ninguno',
  );
});

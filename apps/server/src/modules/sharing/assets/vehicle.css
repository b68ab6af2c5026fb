main {
  --vehicle-fill: #c3cbd8;
}

[data-vehicle-colour='white'] {
  --vehicle-fill: #f4f6fa;
}

[data-vehicle-colour='grey'] {
  --vehicle-fill: #7f8a9e;
}

[data-vehicle-colour='black'] {
  --vehicle-fill: #272d38;
}

[data-vehicle-colour='blue'] {
  --vehicle-fill: #2f66f2;
}

[data-vehicle-colour='red'] {
  --vehicle-fill: #d92d28;
}

[data-vehicle-colour='green'] {
  --vehicle-fill: #22a565;
}

[data-vehicle-colour='yellow'] {
  --vehicle-fill: #ffc72c;
}

[data-vehicle-colour='brown'] {
  --vehicle-fill: #8a5a36;
}

.map .vehicle-body {
  fill: var(--vehicle-fill);
}

.vehicle-picture {
  position: relative;
  flex: none;
  overflow: hidden;
}

.vehicle-picture img {
  position: relative;
  display: block;
}

/* Fills the transparent body of a drawing. Its clip path uses the drawing's 200 × 100 view box. */
.vehicle-picture::before {
  content: '';
  position: absolute;
  width: 200px;
  height: 100px;
  background: var(--vehicle-fill);
  transform: scale(0.6);
  transform-origin: 0 0;
}

.car::before {
  clip-path: path(
    'M13 79q-4-1-4-7l1-15q0-5 5-6l19-2q17-14 34-17q22-3 42 0q13 3 32 18q28 2 43 8q7 3 7 10v7q0 5-6 6H30z'
  );
}

.xl::before {
  clip-path: path(
    'M14 80q-5-1-5-7V52q1-16 7-27l-3-3q60-4 108-1q14 2 37 24q19 3 29 9q5 3 5 10v11q0 6-6 6z'
  );
}

.van::before {
  clip-path: path('M18 81q-5 0-5-6V24q0-8 8-8h112q10 0 16 8l18 23q13 4 18 9q3 3 3 9v10q0 6-6 6z');
}

.truck1_5::before {
  clip-path: path('M138 81V30q0-4 4-4h22q7 0 10 7l9 20q2 4 2 9V76q0 5-5 5z');
}

.truck5::before {
  clip-path: path('M147 81V28q0-4 4-4h22q7 0 10 7l9 20q2 4 2 9V76q0 5-5 5z');
}

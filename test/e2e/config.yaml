flows:
  - '*'

operators: {}

routes:
places: |

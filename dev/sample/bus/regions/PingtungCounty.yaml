operators:
  29:
    name: 屏東客運 | Pingtung Bus Co., Ltd.

routes:
  - id: 0728
    name: 307
    operators: [29]
    trips: { weekdays: 06:10-21:10/30, weekends: 06:40-20:40/60 }
    patterns:
      - id: 072801
        direction: 0
        stops: |
          恆春轉運站 恆春衛生所 五公寺 龍水 21.9843,120.729 龍水派出所 田尾 檳榔坑
          21.9722,120.7269 21.976,120.7217 山海路口 21.9766,120.717 山海國小 蟳廣嘴 下萬里桐
          萬里桐
      - id: 072802
        direction: 1
        stops: |
          萬里桐 下萬里桐 蟳廣嘴 山海國小 21.9766,120.717 山海路口 21.976,120.7217
          21.9722,120.7269 檳榔坑 田尾 龍水派出所 21.9843,120.729 龍水 五公寺 恆春衛生所
          恆春轉運站

places: |
  22.00265,120.74503 恆春轉運站 Hengchun Bus Station
  21.99778,120.74483 恆春衛生所 Hengchun Public Health Center
  21.99423,120.74614 五公寺 Wugong Temple
  21.98539,120.73073 龍水 Longshui
  21.98028,120.72969 龍水派出所 Longshui police station
  21.97556,120.73365 田尾 Tianwei
  21.97324,120.73012 檳榔坑 Binlangkeng
  21.97483,120.71958 山海路口 Shanhai Rd. Intersection
  21.98194,120.71635 山海國小 Shanhai Elementary School
  21.98637,120.71418 蟳廣嘴 Xunguangzui
  21.99750,120.70596 下萬里桐 Xiawanlitong
  21.99964,120.70250 萬里桐 Wanlitong

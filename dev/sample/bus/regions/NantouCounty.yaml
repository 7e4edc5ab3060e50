operators:
  64:
    name: 南投客運 | Nantou Bus Co., Ltd.

routes:
  - id: 0706
    name: 1
    operators: [64]
    trips: { weekdays: 06:10-21:10/30, weekends: 06:40-20:40/60 }
    patterns:
      - id: 070601
        direction: 0
        stops: |
          埔里總站 中正路口 埔里站 宏仁國中 鹽土子 九股 鐵工廠 十一份 祥盛商行 亞歷山大 麒麟社區
          內底林 麒麟國小 麒麟里 慈雲寺 麒麟橋 寬龍宮 23.9076,121.0102 23.9164,121.0094
          卓社入口處 23.902,121.04 23.908,121.034 23.907,121.038 界山 帝納 法治
      - id: 070602
        direction: 1
        stops: |
          法治 帝納 界山 23.907,121.038 23.908,121.034 23.902,121.04 卓社入口處 23.9164,121.0094
          23.9076,121.0102 寬龍宮 麒麟橋 慈雲寺 麒麟里 麒麟國小 內底林 麒麟社區 亞歷山大
          祥盛商行 十一份~2 鐵工廠 九股 鹽土子 宏仁國中 埔里站 中正路口 埔里總站

places: |
  23.96848,120.96246 埔里總站 Puli
  23.96584,120.96663 中正路口 Chungcheng Road Intersection
  23.96352,120.96915 埔里站 Puli Station
  23.96124,120.97134 宏仁國中 Hong Jen Junior High School
  23.95523,120.97433 鹽土子 Yantuzi
  23.95175,120.97581 九股 Jiugu
  23.94848,120.97725 鐵工廠 Iron Factory
  23.94502,120.97926 十一份 Shiyifen
  23.93974,120.98134 祥盛商行 Xiang Sheng Shop
  23.93725,120.98452 亞歷山大 Yalishanda
  23.93568,120.98594 麒麟社區 Qilin Community
  23.93279,120.98670 內底林 Neidilin
  23.93144,120.99050 麒麟國小 Qilin Elementary School
  23.92910,120.99441 麒麟里 Qilin Village
  23.92612,120.99893 慈雲寺 Ciyun Temple
  23.92389,121.00196 麒麟橋 Qilin Bridge
  23.92189,121.00357 寬龍宮 Kuanlong Temple
  23.91615,121.01779 卓社入口處 Entrance of Zhuoshe
  23.91328,121.04274 界山 Jieshan
  23.91117,121.04548 帝納 Dina
  23.91040,121.04819 法治 Fazhi
  23.94348,120.97935 十一份~2 Shiyifen
